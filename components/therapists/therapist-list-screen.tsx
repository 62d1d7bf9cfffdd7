import { useInfiniteQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { PersonSkeletons } from "@/components/therapy/person-skeletons";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PaginatedList } from "@/components/ui/paginated-list";
import { PageScreen } from "@/components/ui/screen";
import { GRADIENTS } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import type { TherapistFilter } from "@/lib/therapy/types";
import { getTherapistListQuery } from "@/services/therapy/queries";

import { TherapistCard } from "./therapist-card";
import { TherapistFilters } from "./therapist-filters";

export function TherapistListScreen(): ReactNode {
  const { t } = useTranslation("therapy");
  const router = useRouter();
  const [filter, setFilter] = useState<TherapistFilter>({});
  const query = useInfiniteQuery(
    getTherapistListQuery(useAccount().api, filter),
  );
  const isFiltered = Boolean(filter.language ?? filter.specialty);
  const emptyKey = isFiltered ? "noMatches" : "empty";

  return (
    <PageScreen
      title={t("therapists.title")}
      scroll={false}
      action={
        <IconButton
          icon="calendar-outline"
          label={t("bookings.title")}
          onPress={() => router.push("/bookings")}
        />
      }
      header={<TherapistFilters value={filter} onChange={setFilter} />}
    >
      <PaginatedList
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        query={query}
        gap={12}
        skeleton={<PersonSkeletons />}
        renderItem={(therapist) => <TherapistCard therapist={therapist} />}
        header={
          <View className="pb-3">
            <EmergencyNotice />
          </View>
        }
        empty={
          <EmptyState
            icon={isFiltered ? "search" : "heart"}
            gradient={GRADIENTS.teal}
            title={t(`therapists.${emptyKey}.title`)}
            message={t(`therapists.${emptyKey}.message`)}
            action={{
              label: t(`therapists.${emptyKey}.action`),
              onPress: isFiltered ? () => setFilter({}) : () => query.refetch(),
            }}
          />
        }
      />
    </PageScreen>
  );
}
