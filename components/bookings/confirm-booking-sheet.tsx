import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/form-text-field";
import { showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";
import { useErrorMessage } from "@/hooks/use-error-message";
import { isHttpsUrl } from "@/lib/therapy/booking";

import type { BookingSheetProps } from "./booking-action";
import { BookingHeading } from "./booking-heading";

const MAX_URL_LENGTH = 500;

export function ConfirmBookingSheet({
  booking,
  ...sheetProps
}: Readonly<BookingSheetProps>): ReactNode {
  const { t } = useTranslation(["therapy", "common"]);
  const { bookings } = useAccount();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError } = useForm({
    values: { meetingUrl: booking.meetingUrl ?? "" },
  });
  const isAccepted = booking.acceptedAt !== null;

  const submit = handleSubmit(async ({ meetingUrl }) => {
    try {
      await bookings.confirm(booking.id, meetingUrl.trim());
      sheetProps.onClose();
      showToast(t(isAccepted ? "confirm.linkSaved" : "confirm.done"));
    } catch (error) {
      setError("meetingUrl", { message: getErrorMessage(error) });
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t(isAccepted ? "confirm.changeLink" : "confirm.title")}
      footer={
        <Button
          tone="therapy"
          label={t(isAccepted ? "common:actions.save" : "confirm.submit")}
          onPress={() => submit()}
        />
      }
    >
      <Card>
        <BookingHeading booking={booking} />
      </Card>
      <FormTextField
        control={control}
        name="meetingUrl"
        rules={{
          validate: (url) =>
            isHttpsUrl(url.trim()) || t("errors.meeting_url_required"),
        }}
        label={t("booking.link")}
        hint={t(
          booking.meetingUrl ? "confirm.linkHint" : "confirm.missingLinkHint",
        )}
        placeholder="https://"
        direction="ltr"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_URL_LENGTH}
      />
    </BottomSheet>
  );
}
