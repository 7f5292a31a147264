.notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1000;
  display: grid;
  gap: 8px;
  max-width: 414px;
  margin: 0 auto;
}

.notification {
  position: relative;
  padding: 4px;
  border-radius: 22px;
  background: light-dark(#fff, #2b3634);
  color: light-dark(#14211e, #eaf3f0);
  box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
  font:
    15px/21px Inter_400Regular,
    sans-serif;
}

.notification button {
  padding: 12px 14px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.notification .content {
  display: grid;
  width: 100%;
  text-align: left;
  overflow-wrap: anywhere;
}

.notification .title,
.notification .action {
  font-family: Inter_600SemiBold, sans-serif;
  font-weight: normal;
}

.notification .source,
.notification .action {
  color: light-dark(#12766a, #5ccdb9);
}

.notification .dismiss {
  position: absolute;
  top: 0;
  right: 4px;
  font-size: 22px;
}
