interface Turn<Question, Answer> {
  questions: Question[];
  hasBegun: boolean;
  answer: Promise<Answer>;
}

/**
 * Runs one read at a time for each key, and all who ask meanwhile share the next. Every read thus
 * begins after its questions were asked, so nobody gets an older answer than a read of their own.
 */
export class SharedReads<Question, Answer> {
  private readonly lastTurns = new Map<string, Turn<Question, Answer>>();

  constructor(private readonly read: (first: Question, all: Question[]) => Promise<Answer>) {}

  ask(question: Question, key = ''): Promise<Answer> {
    const last = this.lastTurns.get(key);
    if (last && !last.hasBegun) {
      last.questions.push(question);
      return last.answer;
    }

    const questions = [question];
    const answer = Promise.allSettled([last?.answer])
      .then(() => {
        turn.hasBegun = true;
        return this.read(question, questions);
      })
      .finally(() => this.lastTurns.get(key) === turn && this.lastTurns.delete(key));
    const turn: Turn<Question, Answer> = { questions, hasBegun: false, answer };
    this.lastTurns.set(key, turn);
    return answer;
  }
}
