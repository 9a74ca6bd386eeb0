/** The two options of the question on screen: A, then B. */
export const getQuestionOptions = page => page.getByTestId('question').getByRole('button');

/** Answers from the question on screen onward, with choices such as 'ABBA'. */
export async function answerQuestions(page, choices) {
  for (const choice of choices) {
    await getQuestionOptions(page).nth('AB'.indexOf(choice)).click();
  }
}

export const cardOn = (page, code) => page.getByRole('img', { name: new RegExp(`^${code}, `) });
