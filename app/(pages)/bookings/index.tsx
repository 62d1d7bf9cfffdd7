export { BookingListScreen as default } from "@/components/bookings/booking-list-screen";
