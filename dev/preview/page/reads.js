// Lets a screenshot show a screen with nothing cached or with long names, by noting each react-query client as it mounts.
import { QueryClient } from '@tanstack/react-query';

let mounted;
const { mount } = QueryClient.prototype;
QueryClient.prototype.mount = function noteAndMount() {
    mounted = this;
    mount.call(this);
};

const isOfAClub = ({ queryKey }) =>
    mounted.getQueryData(['me'])?.memberships.some(({ clubId }) => clubId === queryKey[1]);

const LONG_NAME = 'Christabel Montgomery-Fitzwilliam Okonjo';

const lengthened = (key, value) => (typeof value === 'string' && /(^n|N)ame$|^title$/.test(key) ? LONG_NAME : value);

window.reads = {
    /** Gives the function that puts them back. */
    lengthenNames: () => {
        const before = mounted.getQueriesData({});
        mounted.setQueriesData({}, (data) => data && JSON.parse(JSON.stringify(data), lengthened));
        return () => before.forEach(([queryKey, data]) => mounted.setQueryData(queryKey, data));
    },
    areOfAClub: () => mounted.getQueryCache().getAll().some(isOfAClub),
    forget: () => void mounted.resetQueries({ predicate: isOfAClub }),
};
