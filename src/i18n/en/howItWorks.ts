export const howItWorks = {};
