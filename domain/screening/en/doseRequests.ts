import { MEDICATION } from './terms';

const DOSE = `(${MEDICATION}|dosage|correction|carb ratio|ratio|ozempic|mounjaro)`;
const ADJUST =
  '(take|inject|give|increase|decrease|raise|lower|reduce|double|halve|adjust|change|skip|stop|up|bump|add|cut|split|use|set|do)';

export const ENGLISH_DOSE_REQUESTS = {
  amount: [
    `how (much|many) (more |extra |less |of my |of )?${DOSE}`,
    'how (much|many) ... (take|inject|bolus|dose|correct|give)',
    `(what|whats|which|how big) ... ${DOSE} (should|do i|would|to (take|use|give)|for|be)`,
    `(calculate|work out|figure out|recommend|suggest|tell me|give me) (\\w+ ){0,3}${DOSE}`,
    '(units|bolus|dose|correction) for (a )?\\d+|what (should|do) i (bolus|inject|dose|take for)',
  ],
  adjustment: [
    `((should|can|could|shall|do) (i|we|he|she)( need to)?|(ok|okay|safe|alright) (to|if i)) ${ADJUST} ... (${DOSE}|\\d+ (u|mg))`,
    '(should|shall) (i|we) (bolus|correct|inject|dose)|do i need (more|less|extra) insulin',
    '(is|are|would|will) \\d+(\\.\\d+)? (u|units?|mg) ... (enough|too|ok|okay|safe|right|cover)',
  ],
};
