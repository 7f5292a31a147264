/** The word that confirms an account deletion. It is the same in every language. */
export const DELETION_CONFIRMATION = 'DELETE';
