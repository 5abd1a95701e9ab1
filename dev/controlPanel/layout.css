/* The body is the phone, so that dialogs, which react-native-web appends to it, stay inside the frame. */
html {
    height: 100%;
    color-scheme: light dark;
    background: light-dark(#d9d3c7, #0a0907);
}
body {
    height: 100%;
    margin: 0;
}
#root {
    display: flex;
    height: 100%;
    overflow: hidden;
}

/*
 * A covered screen keeps its layout, as on a phone. With the web stack's "display: none", FlashList
 * measures every row as 0 high and renders until React aborts.
 */
#root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

.panel {
    position: fixed;
    z-index: 10000;
    top: 0;
    right: 0;
    max-height: 100%;
    box-sizing: border-box;
    overflow-y: auto;
    background: Canvas;
    font:
        13px/1.4 system-ui,
        sans-serif;
}
.panel[open] {
    width: min(340px, 100%);
    padding: 12px 16px;
    box-shadow: 0 0 24px #0004;
}
.panel:not([open]) {
    right: 40%;
    padding: 0 8px;
    border-radius: 0 0 8px 8px;
    font-size: 10px;
    opacity: 0.7;
}
.panel summary {
    cursor: pointer;
    font-weight: 600;
}
.panel fieldset {
    display: grid;
    gap: 8px;
    min-width: 0;
    margin: 12px 0 0;
    border: 1px solid #8884;
    border-radius: 8px;
}
.panel legend {
    font-weight: 600;
}
.panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}
.panel :is(button, input, select, textarea) {
    padding: 3px 8px;
    border: 1px solid #8886;
    border-radius: 6px;
    font: inherit;
    font-size: 12px;
}
.panel p {
    margin: 0;
}
.panel .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
}

@media (min-width: 820px) {
    html {
        display: flex;
        align-items: center;
        justify-content: center;
    }
    /* The transform makes the body the containing block of fixed elements. */
    body {
        width: 390px;
        height: min(844px, 100% - 32px);
        margin-right: 372px;
        transform: translateZ(0);
    }
    #root {
        border-radius: 28px;
        box-shadow:
            0 0 0 1px #8884,
            0 12px 40px #0003;
    }
    body > div:not([id]) [aria-modal] {
        overflow: hidden;
        border-radius: 28px;
    }
    .panel[open],
    .panel:not([open]) {
        right: auto;
        left: calc(100% + 32px);
        width: 340px;
        padding: 12px 16px;
        border-radius: 16px;
        box-shadow: none;
        font-size: 13px;
        opacity: 1;
    }
}
