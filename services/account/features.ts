import type { User } from "@/lib/api/types";
import { createCatalogueService } from "@/services/catalogue/catalogue-service";
import { createDownloadService } from "@/services/downloads/download-service";
import { createFocusService } from "@/services/focus/focus-service";
import { createNoteService } from "@/services/notes/note-service";
import { createNotificationService } from "@/services/notifications/notification-service";
import { createPasskeyService } from "@/services/passkeys/passkey-service";
import { createPaymentService } from "@/services/payments/payment-service";
import { createPlanService } from "@/services/plans/plan-service";
import { createPlayerService } from "@/services/player/player-service";
import { createPrivacyService } from "@/services/privacy/privacy-service";
import { createProfileService } from "@/services/profile/profile-service";
import { createProgressService } from "@/services/progress/progress-service";
import { createQuestionService } from "@/services/questions/question-service";
import { createBookingService } from "@/services/therapy/booking-service";
import { createTranscriptService } from "@/services/transcripts/transcript-service";

import type { AccountContext, AccountService } from "./context";

/**
 * The signed-in features; each becomes a property of the account. A service
 * that a later one depends on is a constant above the return statement.
 */
export function createFeatures(context: AccountContext, user: User) {
  const profile = createProfileService(context, user);
  const progress = createProgressService(context);
  const catalogue = createCatalogueService(context, profile);
  const transcripts = createTranscriptService(context);
  const downloads = createDownloadService(context, catalogue, transcripts);
  const notifications = createNotificationService(context);
  return {
    bookings: createBookingService(context, notifications),
    catalogue,
    downloads,
    focus: createFocusService(context),
    notes: createNoteService(context),
    notifications,
    passkeys: createPasskeyService(context),
    payments: createPaymentService(context, catalogue),
    plans: createPlanService(context, catalogue, progress),
    player: createPlayerService(context, progress, downloads.savedCopies),
    privacy: createPrivacyService(context, profile),
    profile,
    progress,
    questions: createQuestionService(context),
    transcripts,
  } satisfies Record<string, AccountService>;
}

export type Features = ReturnType<typeof createFeatures>;
