const REMEMBERED = 20_000

/** Works out each word's answer once, for as many words as a class is likely to use. */
export function remembering<T>(work: (word: string) => T): (word: string) => T {
  const answers = new Map<string, T>()
  return (word) => {
    let answer = answers.get(word)
    if (answer === undefined) {
      answer = work(word)
      if (answers.size < REMEMBERED) answers.set(word, answer)
    }
    return answer
  }
}
