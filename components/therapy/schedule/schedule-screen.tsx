import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmergencyNotice } from "@/components/therapy/emergency-notice";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { OfflineReason } from "@/components/ui/offline-reason";
import { QueryState } from "@/components/ui/query-state";
import { TabScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Tabs } from "@/components/ui/tabs";
import { showToast } from "@/components/ui/toast";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { useSchedule } from "@/hooks/therapy/use-schedule";
import { useTherapistProfileForm } from "@/hooks/therapy/use-therapist-profile-form";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useRefreshAccount } from "@/hooks/use-refresh-account";

import { DaysOff } from "./days-off";
import { ScheduleBookings } from "./schedule-bookings";
import { TherapistProfileFields } from "./therapist-profile-fields";
import { WeeklySlots } from "./weekly-slots";

const SECTIONS = ["bookings", "slots", "daysOff", "profile"] as const;

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation(["therapy", "common"]);
  const isOffline = useIsOffline();
  const refreshAccount = useRefreshAccount();
  const showError = useErrorToast();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("bookings");
  const query = useSchedule();
  const profile = query.data?.profile;
  // Held here, so that a draft survives a visit to another section.
  const form = useTherapistProfileForm(profile, () =>
    showToast(t("profile.saved")),
  );

  const listingKey = profile ? "unverified" : "noProfile";
  const listingNotice = query.data && !profile?.verified && (
    <Notice
      icon="eye-off"
      title={t(`schedule.${listingKey}.title`)}
      message={t(`schedule.${listingKey}.message`)}
    />
  );

  return (
    <TabScreen
      // Each section starts at the top.
      key={section}
      title={t("schedule.title")}
      scroll={section !== "bookings"}
      onRefresh={refreshAccount}
      header={
        <Tabs
          options={SECTIONS.map((value) => ({
            value,
            label: t(`schedule.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        section === "profile" &&
        query.data && (
          <Button
            tone="therapy"
            label={t("common:actions.save")}
            disabled={isOffline || !form.isDirty}
            onPress={() => form.submit().catch(showError)}
          />
        )
      }
    >
      {section === "bookings" ? (
        <ScheduleBookings
          notice={listingNotice}
          onOpenAvailability={() => setSection("slots")}
        />
      ) : (
        <>
          {listingNotice}
          <OfflineReason message={t("offline.schedule")} />
          <QueryState query={query} skeleton={<SkeletonList />}>
            {(schedule) => (
              <>
                {section === "slots" && <WeeklySlots schedule={schedule} />}
                {section === "daysOff" && (
                  <DaysOff dates={schedule.exceptionDates} />
                )}
                {section === "profile" && (
                  <TherapistProfileFields control={form.control} />
                )}
              </>
            )}
          </QueryState>
          <EmergencyNotice />
        </>
      )}
    </TabScreen>
  );
}
