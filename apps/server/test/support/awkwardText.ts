/** What a user may type that a page, a query, a template, a header or a spreadsheet could take for an instruction. */
export const AWKWARD_TEXTS = ['<b>x</b>', '=1+1', '%', '_', '{{place}}', '{{x}}', '$t(new_phone.title)', "$& $1 ' \\", 'one\nBcc: two@demo.test'];
