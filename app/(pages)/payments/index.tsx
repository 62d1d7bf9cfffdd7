import { PaymentHistoryScreen } from "@/components/payments/payment-history-screen";

export default function PaymentsRoute() {
  return <PaymentHistoryScreen />;
}
