html {
  background: #0a0a0a;
  color-scheme: dark;
}

#simulator,
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  user-select: none;
}

#phone {
  flex-direction: column;
}

#phone * {
  scrollbar-width: none;
}

#controls {
  display: none;
}

@media (min-width: 760px) {
  #simulator {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #1c1c1f;
  }

  #phone {
    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(800px, 100vh - 40px);
    overflow: hidden;
    border: 8px solid #333338;
    border-radius: 36px;
    background: #0a0a0a;
  }

  /* Modals render under body. The transform confines their fixed layers to the phone. */
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: calc(50% - 169px);
    width: 390px;
    height: min(800px, 100vh - 40px);
    overflow: hidden;
    border-radius: 28px;
    transform: translate(-50%, -50%);
  }

  #controls {
    display: grid;
    gap: 14px;
    width: 290px;
    color: #a3a3a3;
    font:
      14px/1.5 Inter_400Regular,
      sans-serif;
    font-variant-numeric: tabular-nums;
  }

  #controls h1 {
    color: #fafafa;
    font:
      22px Inter_600SemiBold,
      sans-serif;
  }

  #controls a {
    color: #4ade80;
  }

  #controls select {
    padding: 10px;
    border-radius: 10px;
    background: #333338;
    color: #fafafa;
  }
}
