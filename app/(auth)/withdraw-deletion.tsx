export { WithdrawalScreen as default } from "@/components/account/withdrawal-screen";
