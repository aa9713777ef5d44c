// In these SQL fragments, $1 is the id of the viewing rider.

export const HIDDEN_USER_IDS = 'SELECT hidden_user_id FROM mutual_blocks WHERE viewer_id = $1';

export const IS_POST_VISIBLE = `NOT posts.is_hidden AND posts.author_id NOT IN (${HIDDEN_USER_IDS})`;

export const IS_COMMENT_VISIBLE = `NOT comments.is_hidden
  AND comments.author_id NOT IN (${HIDDEN_USER_IDS})`;
