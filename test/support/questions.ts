import { readData } from "@/lib/api/client";

import type { Account } from "./server/account";

/** A free demo course that the demo staff member teaches, with the demo questions. */
export const ANATOMY_ID = "human-anatomy-1";
export const QUESTION_BODY = "Which nerve supplies the pericardium?";
export const REPLY_BODY = "The phrenic nerve.";

export function enrol({ api }: Account) {
  return readData(api.POST("/enrolments", { body: { courseId: ANATOMY_ID } }));
}

export async function askQuestion(student: Account) {
  await enrol(student);
  const body = { courseId: ANATOMY_ID, body: QUESTION_BODY };
  return readData(student.api.POST("/questions", { body }));
}

export function postReply({ api }: Account, id: string, body = REPLY_BODY) {
  return readData(
    api.POST("/questions/{id}/replies", {
      params: { path: { id } },
      body: { body },
    }),
  );
}

export async function listOwnQuestions({ api }: Account) {
  const query = { courseId: ANATOMY_ID, mine: true };
  return (await readData(api.GET("/questions", { params: { query } }))).items;
}
