import moment from 'moment';
import { useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { DAY } from '../../rules/clubTime';
import { useColours } from '../src/theme';
import PressField from './PressField';

// A time is shown to the picker on a day when no clocks change.
const MODES = {
    date: { stored: DAY, prefix: '', icon: 'calendar-outline' },
    time: { stored: 'HH:mm', prefix: '2001-01-10 ' },
};

/** Picks a YYYY-MM-DD day, or with mode 'time' an HH:mm. Both are wall-clock values, whatever the phone's zone. */
const DateField = ({ mode = 'date', value, opensAt, earliest, latest, onChange, ...field }) => {
    const { scheme } = useColours();
    const [isOpen, setOpen] = useState(false);
    const { stored, prefix, icon } = MODES[mode];
    const read = (text) => (text ? moment(prefix + text) : undefined);
    const dayPattern = read(value)?.isSame(moment(), 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY';

    const confirm = (picked) => {
        setOpen(false);
        onChange(moment(picked).format(stored));
    };

    return (
        <>
            <PressField
                icon={icon}
                words={read(value)?.format(mode === 'date' ? dayPattern : stored)}
                onPress={() => setOpen(true)}
                {...field}
            />
            <DateTimePicker
                isVisible={isOpen}
                mode={mode}
                date={read(value || opensAt)?.toDate()}
                minimumDate={read(earliest)?.toDate()}
                maximumDate={read(latest)?.endOf('day').toDate()}
                locale="en_GB"
                is24Hour
                isDarkModeEnabled={scheme === 'dark'}
                themeVariant={scheme}
                onConfirm={confirm}
                onCancel={() => setOpen(false)}
            />
        </>
    );
};

export default DateField;
