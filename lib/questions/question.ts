import type { Schemas } from "@/lib/api/types";

export type Question = Schemas["QuestionSummary"];
export type Thread = Schemas["QuestionThread"];
export type Reply = Schemas["ReplyItem"];

/** A course, and optionally the lecture and moment that a question is about. */
export interface QuestionSubject {
  courseId: string;
  lectureId?: string;
  positionSec?: number;
}

export interface QuestionFilter {
  courseId: string;
  lectureId?: string;
  mine?: boolean;
}

export interface InboxFilter {
  status: "open" | "answered";
  courseId?: string;
}
