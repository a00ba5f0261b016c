export const addWizard = {};
