/** The OpenAPI tags of the responses that blocking or unblocking a user changes. */
export const BLOCK_TAGS = ['blocks', 'blood', 'notifications'];
