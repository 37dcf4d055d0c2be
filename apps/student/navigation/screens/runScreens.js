import RunReviewScreen from "../../screens/runs/RunReviewScreen";
import RunScreen from "../../screens/runs/RunScreen";

export const runScreens = { Run: RunScreen, RunReview: RunReviewScreen };
