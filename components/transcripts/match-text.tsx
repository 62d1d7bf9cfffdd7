import type { ReactNode } from "react";

import { DirectionView } from "@/components/ui/direction-view";
import { Text } from "@/components/ui/text";
import { LANGUAGE_DIRECTIONS } from "@/constants/preferences";
import { splitSearchTerms } from "@/lib/i18n/search-text";
import {
  markMatchingWords,
  type TranscriptMatch,
} from "@/lib/transcripts/search";

/** A cue's text, with the words that match `query` emphasised. */
export function MatchText({
  match,
  query,
}: Readonly<{ match: TranscriptMatch; query: string }>): ReactNode {
  const direction = LANGUAGE_DIRECTIONS[match.language];
  const words = markMatchingWords(match.text, splitSearchTerms(query));

  return (
    <DirectionView direction={direction}>
      <Text direction={direction}>
        {words.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} direction={direction} weight="bold" tone="accent">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </DirectionView>
  );
}
