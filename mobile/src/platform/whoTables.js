/**
 * WHO's daily tables, or `null` in a build whose set-up could not get them. They are parsed when
 * first asked for, which keeps them out of the app's start.
 */
export const loadWhoTables = () => require('../../assets/who/tables.json');
