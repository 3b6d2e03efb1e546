import { useEffect, useState } from 'react';
import Field from './Field';

const PAUSE_MS = 250;

/** Calls `onSearch`, which must keep its identity, once typing pauses. */
const SearchField = ({ placeholder, onSearch }) => {
    const [text, setText] = useState('');
    useEffect(() => {
        const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text, onSearch]);

    return (
        <Field
            icon="search"
            placeholder={placeholder}
            maxLength={80}
            autoCorrect={false}
            enterKeyHint="search"
            value={text}
            onChange={setText}
        />
    );
};

export default SearchField;
