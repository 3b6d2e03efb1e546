import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColours } from '../src/theme';

/** Reads everything on show again. Android hands it the scrolling view as children, so its props pass through. */
const PullToRefresh = (props) => {
    const { violet, card } = useColours();
    const queryClient = useQueryClient();
    const [isRefreshing, setRefreshing] = useState(false);

    const refresh = async () => {
        if (!onlineManager.isOnline()) return;
        setRefreshing(true);
        await queryClient.refetchQueries({ type: 'active' });
        setRefreshing(false);
    };

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={violet}
            colors={[violet]}
            progressBackgroundColor={card}
            {...props}
        />
    );
};

export default PullToRefresh;
