import account from "./account.json";
import auth from "./auth.json";
import catalogue from "./catalogue.json";
import common from "./common.json";
import downloads from "./downloads.json";
import focus from "./focus.json";
import home from "./home.json";
import learning from "./learning.json";
import notes from "./notes.json";
import notifications from "./notifications.json";
import payments from "./payments.json";
import plans from "./plans.json";
import player from "./player.json";
import profile from "./profile.json";
import questions from "./questions.json";
import therapy from "./therapy.json";
import transcripts from "./transcripts.json";

export const en = {
  account,
  auth,
  catalogue,
  common,
  downloads,
  focus,
  home,
  learning,
  notes,
  notifications,
  payments,
  plans,
  player,
  profile,
  questions,
  therapy,
  transcripts,
};
