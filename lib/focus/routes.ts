export const TIMER_ROUTE = "/focus?tab=timer";
export const STATS_ROUTE = "/focus?tab=stats";
