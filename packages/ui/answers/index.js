export { default as ChoiceList } from "./ChoiceList";
export { default as Distribution } from "./Distribution";
export { formatAnswer, formatKey } from "./formatAnswer";
export { default as QuestionHeading } from "./QuestionHeading";
export { default as ResponseCard } from "./ResponseCard";
