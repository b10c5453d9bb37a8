export { clearUnclaimed as chore } from "./attachments.js";
