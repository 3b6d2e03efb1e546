import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import InlineNotice from '../../components/InlineNotice';
import { useMay } from '../../src/context/MembershipContext';
import ChallengeCard from './ChallengeCard';
import Leaders from './Leaders';
import RouteSheet from './RouteSheet';

const Challenge = ({ challenge }) => {
    const mayStart = useMay('challenge.start');
    const [isChoosing, setChoosing] = useState(false);
    const chooser = (title, kind) =>
        mayStart && <Button kind={kind} icon="map-outline" title={title} onPress={() => setChoosing(true)} />;

    return (
        <>
            {challenge.id ? (
                <ChallengeCard challenge={challenge} />
            ) : (
                <EmptyState
                    icon="earth-outline"
                    title="Row a sea together"
                    text={`Everyone's erg metres move the club's boat along a real route, from the Channel to an ocean.${mayStart ? '' : ' Ask a captain to start one.'}`}
                >
                    {chooser('Choose a route')}
                </EmptyState>
            )}
            {challenge.status === 'complete' &&
                (chooser('Choose the next route') || (
                    <InlineNotice icon="map-outline" text="Where next? A captain can start another route." />
                ))}
            {challenge.id && <Leaders challenge={challenge} />}
            {challenge.status === 'active' && chooser('Change the route', 'plain')}
            {isChoosing && <RouteSheet challenge={challenge} onClose={() => setChoosing(false)} />}
        </>
    );
};

export default Challenge;
