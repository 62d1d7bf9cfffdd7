import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { joinClasses } from "@/components/ui/class-names";
import { DirectionView } from "@/components/ui/direction-view";
import { List } from "@/components/ui/list";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { type Direction, LANGUAGE_DIRECTIONS } from "@/constants/preferences";
import { usePlayback, usePlaybackSession } from "@/hooks/player/use-playback";
import { useFormat } from "@/hooks/use-format";
import {
  type Cue,
  findCurrentCueIndex,
  type Transcript,
} from "@/lib/transcripts/transcript";

const CURRENT_CUE_VIEW_POSITION = 0.3;

interface CueRowProps {
  cue: Cue;
  direction: Direction;
  isCurrent: boolean;
  onPress: (cue: Cue) => void;
}

function CueRow({
  cue,
  direction,
  isCurrent,
  onPress,
}: Readonly<CueRowProps>): ReactNode {
  const format = useFormat();

  return (
    <DirectionView direction={direction}>
      <Pressable
        testID={isCurrent ? "current-cue" : undefined}
        onPress={() => onPress(cue)}
        className={joinClasses(
          "min-h-11 flex-row items-start gap-2 rounded-xl px-3 py-2.5",
          isCurrent ? "bg-accent-soft" : "bg-transparent",
        )}
      >
        <Text
          variant="caption"
          weight="semibold"
          tone={isCurrent ? "accent" : "muted"}
          className="min-w-10 pt-0.5"
        >
          {format.clock(cue.startMs / 1000)}
        </Text>
        <Text
          direction={direction}
          tone={isCurrent ? "foreground" : "muted"}
          className="flex-1"
        >
          {cue.text}
        </Text>
      </Pressable>
    </DirectionView>
  );
}

/** Keeps the current cue in view until the user scrolls. */
export function CueList({
  transcript: { cues, language },
}: Readonly<{ transcript: Transcript }>): ReactNode {
  const { t } = useTranslation("transcripts");
  const session = usePlaybackSession();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const currentIndex = usePlayback(({ positionSec }) =>
    findCurrentCueIndex(cues, positionSec),
  );

  useEffect(() => {
    if (!isLaidOut || !isFollowing) return;
    void listRef.current?.scrollToIndex({
      index: Math.max(currentIndex, 0),
      viewPosition: CURRENT_CUE_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [currentIndex, isFollowing, isLaidOut, isMotionReduced]);

  function seekToCue(cue: Cue): void {
    session.seekTo(cue.startMs / 1000);
    setIsFollowing(true);
  }

  return (
    <View className="flex-1">
      <List
        testID="cue-list"
        ref={listRef}
        data={cues}
        extraData={currentIndex}
        gutter={12}
        onLoad={() => setIsLaidOut(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        renderItem={({ item, index }) => (
          <CueRow
            cue={item}
            direction={LANGUAGE_DIRECTIONS[language]}
            isCurrent={index === currentIndex}
            onPress={seekToCue}
          />
        )}
      />
      {!isFollowing && (
        <Button
          size="small"
          icon="locate"
          label={t("follow")}
          onPress={() => setIsFollowing(true)}
          className="absolute bottom-3 self-center"
        />
      )}
    </View>
  );
}
