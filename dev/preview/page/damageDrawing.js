const HARMS = {
    crack: `<path d="M388 372l46 40-14 30 58 34 12 40 52 22M434 412l52-8 30 16M478 476l-40 34" fill="none"
        stroke="#241a08" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>`,
    scrape: `<path d="M270 452l400-44M300 478l330-34M350 500l360-42M420 414l190-22" stroke="#fffdf2"
        stroke-width="10" stroke-linecap="round"/>`,
    hole: `<path d="M430 420l58-26 40 22 52-6-14 52 20 36-62 20-48-14-52 4 16-44z" fill="#241a08" stroke="#fffdf2"
        stroke-width="12" stroke-linejoin="round"/>`,
};

/** A hull on trestles with some harm done to it, as SVG. It stands in for a photograph. */
export const damageDrawing = (harm = 'crack') => `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="768">
        <linearGradient id="hull" x2="0" y2="1">
            <stop stop-color="#ffe27a"/><stop offset=".55" stop-color="#f2bd2c"/><stop offset="1" stop-color="#a87408"/>
        </linearGradient>
        <path d="M0 0h1024v768H0z" fill="#55646e"/>
        <path d="M0 90h1024M0 190h1024M0 290h1024" stroke="#46535c" stroke-width="6"/>
        <path d="M0 620h1024v148H0z" fill="#8a8d8c"/>
        <path d="M110 740l130-230M240 740 110 510M790 720l130-240M920 720 790 480" stroke="#2c3236" stroke-width="20"/>
        <path d="M0 340l1024-60v210C700 590 300 610 0 560z" fill="url(#hull)"/>
        <path d="M0 340l1024-60" stroke="#1d2a5b" stroke-width="34"/>
        <path d="M600 310 760 130l130 160M760 130V84" fill="none" stroke="#d9dee2" stroke-width="18"
            stroke-linecap="round" stroke-linejoin="round"/>
        ${HARMS[harm]}
    </svg>`;
