/** Pairs the English and German messages of a feature; their keys must be equal to type-check. */
export function defineMessages<Messages>(messages: { en: Messages; de: NoInfer<Messages> }): {
  en: Messages;
  de: Messages;
} {
  return messages;
}
