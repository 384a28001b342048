const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );

export const GATE_QUESTION_PATTERN = /^[a-z]+ times [a-z]+$/;

export function parseGateFactors(questionText) {
  return questionText.split(' times ').map(word => NUMBER_WORDS.indexOf(word));
}

export function solveGateQuestion(questionText) {
  const [firstFactor, secondFactor] = parseGateFactors(questionText);
  return firstFactor * secondFactor;
}
