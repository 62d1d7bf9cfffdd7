import { StyleCollection } from "react-native-css/native-internal";

StyleCollection.inject(require("../../../output/stylesheet.json"));
