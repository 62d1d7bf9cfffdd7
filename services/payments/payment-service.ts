import { createStore, type StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { CancelTimer } from "@/lib/device/clock";
import {
  getItemKey,
  getPaymentState,
  isPaymentUnresolved,
  type Payment,
  type PaymentItem,
  type PaymentState,
} from "@/lib/payments/payment";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import type { CatalogueService } from "@/services/catalogue/catalogue-service";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { THERAPY_KEY } from "@/services/therapy/queries";
import {
  createPaymentAttemptsStore,
  type PaymentAttempt,
} from "@/store/payment-attempts";

import { PAYMENTS_KEY } from "./queries";

export const POLL_INTERVAL_MS = 4_000;
export const IDLE_STATE: PaymentState = { status: "idle" };

export type PaymentOrder = Omit<Schemas["PaymentRequest"], "idempotencyKey">;
type StatesByItemKey = Partial<Record<string, PaymentState>>;

export interface PaymentService extends AccountService {
  store: StoreApi<StatesByItemKey>;
  /** Reports the outcome in `store`. Does nothing while the item has an unresolved payment. */
  pay(item: PaymentItem, order: PaymentOrder): Promise<void>;
  /** Forgets the item's outcome, once the user has seen it. */
  clearOutcome(item: PaymentItem): void;
  /** Asks the server for the status of each unresolved payment. */
  sync(): Promise<void>;
}

export function createPaymentService(
  { adapters, api, clock, queryClient, storage }: AccountContext,
  catalogue: CatalogueService,
): PaymentService {
  const attemptsStore = createPaymentAttemptsStore(storage);
  const store = createStore<StatesByItemKey>(() => ({}));
  // A request that the server has not seen may still arrive, so its key is sent again.
  const unreceivedKeys = new Map<string, string>();
  let cancelPoll: CancelTimer | undefined;
  let isStopped = false;

  function getState(item: PaymentItem): PaymentState {
    return store.getState()[getItemKey(item)] ?? IDLE_STATE;
  }

  function setState(item: PaymentItem, state: PaymentState): void {
    store.setState({ [getItemKey(item)]: state });
  }

  function storeAttempt(item: PaymentItem, attempt?: PaymentAttempt): void {
    if (isStopped) return;
    const others = attemptsStore
      .getState()
      .attempts.filter((other) => getItemKey(other.item) !== getItemKey(item));
    attemptsStore.setState({
      attempts: attempt ? [...others, attempt] : others,
    });
  }

  async function finishAttempt(
    { item }: PaymentAttempt,
    outcome: PaymentState,
  ): Promise<void> {
    storeAttempt(item);
    void queryClient.invalidateQueries({ queryKey: [PAYMENTS_KEY] });
    // A failure changes the item too: it ends a hold, or follows a new price.
    const refresh =
      item.kind === "course"
        ? catalogue.refreshAccess(item.id)
        : queryClient.invalidateQueries({ queryKey: [THERAPY_KEY] });
    if (outcome.status === "succeeded") await refresh;
    setState(item, outcome);
  }

  async function applyPayment(
    attempt: PaymentAttempt,
    payment: Payment,
  ): Promise<void> {
    const state = getPaymentState(payment);
    if (state.status !== "pending") return finishAttempt(attempt, state);
    storeAttempt(attempt.item, { ...attempt, paymentId: payment.id });
    setState(attempt.item, state);
    schedulePoll();
  }

  function fetchPayment({
    idempotencyKey: key,
    paymentId: id,
  }: PaymentAttempt): Promise<Payment> {
    return readData(
      id
        ? api.GET("/payments/{id}", { params: { path: { id } } })
        : api.GET("/payments/by-key/{key}", { params: { path: { key } } }),
    );
  }

  async function checkAttempt(attempt: PaymentAttempt): Promise<void> {
    try {
      await applyPayment(attempt, await fetchPayment(attempt));
    } catch (error) {
      if (isPermanentRefusal(error) && error.code === "payment_not_found") {
        unreceivedKeys.set(getItemKey(attempt.item), attempt.idempotencyKey);
        return finishAttempt(attempt, { status: "failed", code: error.code });
      }
      reportUnexpectedError(adapters.errorReporter, error);
      setState(attempt.item, { status: "unknown" });
      schedulePoll();
    }
  }

  const checkAttempts = coalesceCalls(async () => {
    const unresolvedAttempts = attemptsStore
      .getState()
      .attempts.filter(({ item }) =>
        ["pending", "unknown"].includes(getState(item).status),
      );
    await Promise.all(unresolvedAttempts.map(checkAttempt));
  });

  function schedulePoll(): void {
    cancelPoll?.();
    // `sync` resumes the checks on reconnect.
    if (isStopped || !adapters.network.getStatus().isOnline) return;
    cancelPoll = clock.startTimer(() => void checkAttempts(), POLL_INTERVAL_MS);
  }

  async function pay(item: PaymentItem, order: PaymentOrder): Promise<void> {
    if (isPaymentUnresolved(getState(item))) return;
    const itemKey = getItemKey(item);
    const idempotencyKey =
      unreceivedKeys.get(itemKey) ?? adapters.random.createId();
    unreceivedKeys.delete(itemKey);
    const attempt = { item, idempotencyKey };
    // Stored before the request, so that a force-quit cannot lose the key.
    storeAttempt(item, attempt);
    setState(item, { status: "submitting" });
    try {
      const body = { ...order, idempotencyKey };
      await applyPayment(
        attempt,
        await readData(api.POST("/payments", { body })),
      );
    } catch (error) {
      // A reused key means that the earlier request arrived late, and may have charged.
      if (
        isPermanentRefusal(error) &&
        error.code !== "idempotency_key_reused"
      ) {
        return finishAttempt(attempt, { status: "failed", code: error.code });
      }
      setState(item, { status: "checking" });
      await checkAttempt(attempt);
    }
  }

  return {
    store,
    pay,
    sync: checkAttempts,
    clearOutcome(item) {
      if (!isPaymentUnresolved(getState(item))) setState(item, IDLE_STATE);
    },
    start() {
      for (const { item, paymentId } of attemptsStore.getState().attempts) {
        setState(item, { status: paymentId ? "pending" : "unknown" });
      }
    },
    stop() {
      isStopped = true;
      cancelPoll?.();
    },
  };
}
