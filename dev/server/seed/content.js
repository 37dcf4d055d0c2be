function defineSingleChoice(prompt, choices, correctIndex) {
  return { type: "single", prompt, choices, correct: [correctIndex] };
}

export const CELL_QUIZ = {
  kind: "quiz",
  title: "Cell structure check",
  tags: ["cells"],
  questions: [
    defineSingleChoice(
      "Which organelle makes most of a cell’s ATP?",
      ["Ribosome", "Mitochondrion", "Golgi apparatus", "Lysosome"],
      1,
    ),
    {
      type: "multiple",
      prompt: "Which of these are found in both plant and animal cells?",
      choices: ["Nucleus", "Cell wall", "Ribosomes", "Chloroplasts"],
      correct: [0, 2],
    },
    {
      type: "true_false",
      prompt: "Bacteria keep their DNA in a nucleus.",
      correct: [1],
    },
    {
      type: "short_text",
      prompt: "What is the diffusion of water across a membrane called?",
      acceptedAnswers: ["osmosis"],
    },
  ],
};

export const ENZYME_QUIZ = {
  kind: "quiz",
  title: "Enzymes and energy",
  tags: ["metabolism", "midterm"],
  questions: [
    defineSingleChoice(
      "What does an enzyme lower?",
      ["Activation energy", "Free energy change", "Temperature", "pH"],
      0,
    ),
    defineSingleChoice(
      "Where does glycolysis take place?",
      ["Matrix", "Nucleus", "Cytosol", "Inner membrane"],
      2,
    ),
    {
      type: "true_false",
      prompt: "An enzyme is used up by its reaction.",
      correct: [1],
    },
  ],
};

export const GENETICS_QUIZ = {
  kind: "quiz",
  title: "Mendel’s ratios",
  tags: ["genetics"],
  questions: [
    defineSingleChoice(
      "What phenotype ratio does Aa × Aa give with complete dominance?",
      ["1:1", "3:1", "1:2:1", "9:3:3:1"],
      1,
    ),
    defineSingleChoice(
      "When does crossing over happen?",
      ["Prophase I", "Metaphase I", "Anaphase II", "Interphase"],
      0,
    ),
    {
      type: "true_false",
      prompt: "Linked genes assort independently.",
      correct: [1],
    },
  ],
};

export const EXIT_POLL = {
  kind: "poll",
  title: "Two-minute exit ticket",
  tags: ["feedback"],
  questions: [
    { type: "rating", prompt: "How clear was today’s lecture?" },
    {
      type: "single",
      prompt: "How was the pace?",
      choices: ["Too slow", "About right", "Too fast"],
    },
  ],
};

export const PHOTOSYNTHESIS_QUIZ = {
  kind: "quiz",
  title: "Photosynthesis: common misconceptions",
  tags: ["plants"],
  questions: [
    defineSingleChoice(
      "Where does most of a tree’s dry mass come from?",
      ["Soil", "Water", "Air", "Sunlight"],
      2,
    ),
    defineSingleChoice(
      "Which molecule supplies the oxygen that plants release?",
      ["Carbon dioxide", "Water", "Glucose"],
      1,
    ),
    {
      type: "true_false",
      prompt: "Plants respire only at night.",
      correct: [1],
    },
  ],
};

export const STATISTICS_QUIZ = {
  kind: "quiz",
  title: "What a p-value does and doesn’t say",
  tags: ["inference"],
  questions: [
    {
      type: "true_false",
      prompt: "A p-value is the probability that the null hypothesis is true.",
      correct: [1],
    },
    defineSingleChoice(
      "Which change raises a test’s power?",
      ["A smaller sample", "A larger sample", "A lower alpha"],
      1,
    ),
  ],
};
