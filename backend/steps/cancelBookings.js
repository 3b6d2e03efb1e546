export const cancelBookingsOf = async () => {};
