body {
  background: #241b15;
}

.preview {
  height: 100%;
  width: 100%;
  overflow: hidden auto;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
  isolation: isolate;
}

#phone * {
  scrollbar-width: none;
}

/* Inactive screens keep their layout on phones. Without one, a list mounts all of its rows. */
#phone [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

body:not(.launched) #phone {
  visibility: hidden;
}

.date-time-input {
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
  font:
    18px Figtree_400Regular,
    sans-serif;
}

#controls {
  box-sizing: border-box;
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 12px;
  color: #f9eedf;
  color-scheme: dark;
  accent-color: #f5ac80;
  font:
    14px/1.4 Figtree_400Regular,
    sans-serif;
}

#controls section,
#controls article {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
  background: #33261d;
  overflow-wrap: anywhere;
}

#controls article {
  gap: 4px;
  padding: 10px;
  background: #241b15;
}

#controls :is(h2, h3, p) {
  margin: 0;
}

#controls :is(h2, h3) {
  font:
    14px Figtree_700Bold,
    sans-serif;
}

#controls h2 {
  color: #f5ac80;
}

#controls .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

#controls :is(button, input:not([type='checkbox'])) {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #4f3c2e;
  color: inherit;
  font: inherit;
}

@media (min-width: 780px) {
  .preview {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
  }

  #phone,
  #controls {
    height: min(844px, 100% - 40px);
  }

  #phone {
    width: 390px;
    border: 9px solid #0d0907;
    border-radius: 38px;
  }

  #controls {
    width: 344px;
    overflow-y: auto;
  }
}
