/** What a form sends when it showed `seen` and the person made this change. */
export const edit = (seen, change = {}) => ({ ...seen, overwrite: false, ...change, seen });
