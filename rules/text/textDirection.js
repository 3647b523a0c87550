const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067]|[\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** For a date or the user's text in a line of ours: Arabic or Hebrew would otherwise reorder the numbers beside it. */
export const isolate = (text) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);
