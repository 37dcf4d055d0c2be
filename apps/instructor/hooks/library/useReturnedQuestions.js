import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Goes back to the activity editor, which receives `questions` through `useReturnedQuestions`. */
export function returnQuestions(navigation, questions) {
  navigation.popTo(
    "ActivityEditor",
    { returnedQuestions: questions },
    { merge: true },
  );
}

export function useReturnedQuestions(onReturn) {
  const navigation = useNavigation();
  const returnedQuestions = useRoute().params?.returnedQuestions;
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (!returnedQuestions) return;
    handleReturn(returnedQuestions);
    navigation.setParams({ returnedQuestions: undefined });
  }, [navigation, returnedQuestions]);
}
