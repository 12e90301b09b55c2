/** Something for the operator to put right. */
export class AdminError extends Error {}
