// Lets a screenshot show a screen with nothing cached, by noting each react-query client as it mounts.
import { QueryClient } from '@tanstack/react-query';

let mounted;
const { mount } = QueryClient.prototype;
QueryClient.prototype.mount = function noteAndMount() {
    mounted = this;
    mount.call(this);
};

const isOfAClub = ({ queryKey }) =>
    mounted.getQueryData(['me'])?.memberships.some(({ clubId }) => clubId === queryKey[1]);

window.reads = {
    areOfAClub: () => mounted.getQueryCache().getAll().some(isOfAClub),
    forget: () => void mounted.resetQueries({ predicate: isOfAClub }),
};
