import { useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { FeeBar } from "@/components/therapy/fee-bar";
import { RefundTerms } from "@/components/therapy/refund-terms";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { UserText } from "@/components/ui/text";
import { GRADIENTS } from "@/constants/theme";
import { useSlotSelection } from "@/hooks/therapy/use-slot-selection";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { isPermanentRefusal } from "@/lib/api/errors";
import { getSlotsQuery, getTherapistQuery } from "@/services/therapy/queries";

import { HoldSlotButton } from "./hold-slot-button";
import { SlotPicker } from "./slot-picker";
import { TherapistHeading } from "./therapist-heading";

function SlotSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="h-6 w-1/3" />
      <Skeleton className="h-16 rounded-2xl" />
      <Skeleton className="h-6 w-1/3" />
      <Skeleton className="h-24 rounded-2xl" />
    </View>
  );
}

export function TherapistScreen({
  therapistId,
}: Readonly<{ therapistId: string }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const router = useRouter();
  const { api } = useAccount();
  const refreshAccount = useRefreshAccount();
  const therapistQuery = useQuery(getTherapistQuery(api, therapistId));
  const slotsQuery = useQuery(getSlotsQuery(api, therapistId));
  const selection = useSlotSelection(slotsQuery.data ?? []);
  const therapist = therapistQuery.data;
  // The cache may hold a therapist who was delisted since.
  const isDelisted = [therapistQuery.error, slotsQuery.error].some(
    isPermanentRefusal,
  );

  if (isDelisted || !therapist) {
    return (
      <PageScreen title={t("slots.title")}>
        <EmergencyNotice />
        {isDelisted ? (
          <EmptyState
            icon="person"
            gradient={GRADIENTS.teal}
            title={t("errors.therapist_not_found")}
            action={{
              label: t("therapists.find"),
              onPress: () => router.dismissTo("/therapists"),
            }}
          />
        ) : (
          <QueryState
            query={therapistQuery}
            skeleton={
              <>
                <SkeletonList
                  rowCount={1}
                  thumbnailClassName="mb-3 size-18 rounded-full"
                />
                <SlotSkeleton />
              </>
            }
          >
            {() => null}
          </QueryState>
        )}
      </PageScreen>
    );
  }

  const bio = format.localize(therapist, "bio");
  return (
    <PageScreen
      title={t("slots.title")}
      onRefresh={refreshAccount}
      footer={
        <FeeBar session={therapist}>
          <HoldSlotButton slot={selection.slot} />
        </FeeBar>
      }
    >
      <TherapistHeading therapist={therapist} size="large" />
      <EmergencyNotice />
      <QueryState query={slotsQuery} skeleton={<SlotSkeleton />}>
        {() => <SlotPicker {...selection} />}
      </QueryState>
      {selection.slot && (
        <RefundTerms {...selection.slot} feeMinor={therapist.feeMinor} />
      )}
      {bio ? (
        <View className="gap-1">
          <SectionHeader title={t("therapists.about")} />
          <UserText tone="muted">{bio}</UserText>
        </View>
      ) : null}
    </PageScreen>
  );
}
