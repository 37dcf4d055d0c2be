// The instructor asks a quick poll's question aloud or on a slide, so only its answer format is stored.

export const QUICK_POLL_SETTINGS = {
  kind: "poll",
  title: "Quick poll",
  secondsPerQuestion: 60,
  checkedInOnly: false,
};

export const QUICK_POLL_QUESTIONS = {
  single: {
    prompt: "Which answer do you choose?",
    choices: ["Choice A", "Choice B", "Choice C", "Choice D"],
  },
  true_false: { prompt: "True or false?", choices: ["True", "False"] },
  rating: { prompt: "How do you rate it?", choices: [] },
};
