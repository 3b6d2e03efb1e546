export const damageKind = () => ({});
