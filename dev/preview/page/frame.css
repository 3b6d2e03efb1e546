body {
    display: flex;
    flex-wrap: wrap;
    gap: 24px 56px;
    align-items: center;
    justify-content: center;
    min-height: 100vh;
    margin: 0;
    background: #ece7f6;
    color: #1a1a1a;
    font:
        15px/1.4 'Inter Variable',
        sans-serif;
}
iframe {
    width: 390px;
    height: clamp(560px, 100vh - 48px, 800px);
    border: 8px solid #1a1a1a;
    border-radius: 36px;
    background: #f8f8f8;
}
form {
    width: min(480px, 92vw);
}
h1 {
    margin: 0;
    font-size: 34px;
    font-weight: 800;
    letter-spacing: -0.8px;
}
p,
small {
    margin: 0;
    color: #555;
}
fieldset {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    margin: 18px 0;
    padding: 0;
    border: 0;
}
legend {
    margin-bottom: 6px;
    color: #555;
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 0.8px;
    text-transform: uppercase;
}
label {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 0 8px;
    align-content: start;
    padding: 9px 12px;
    border: 1px solid #e0e0e0;
    border-radius: 14px;
    background: #fff;
    accent-color: #6200ee;
    cursor: pointer;
}
label:has(:checked) {
    border-color: #6200ee;
}
label:has(#login) {
    grid-column: 1 / -1;
}
small {
    grid-column: 2;
}
nav {
    display: flex;
    gap: 16px;
    align-items: center;
}
a {
    color: #0062cc;
    font-weight: 700;
}
button {
    padding: 13px 20px;
    border: 0;
    border-radius: 14px;
    background: #6200ee;
    color: #fff;
    font: inherit;
    font-weight: 700;
    cursor: pointer;
}
