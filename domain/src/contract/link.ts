/** How a link to the phone app begins. */
export const APP_LINK = 'coached://';
