#widget-gallery {
  flex: 1;
  padding: 24px;
  overflow: auto;
  color: #fafafa;
  font-family: Inter_500Medium, sans-serif;
  text-rendering: geometricPrecision;
}

#widget-gallery h1 {
  font-size: 24px;
}

#widget-gallery h2 {
  width: 100%;
}

#widget-gallery a {
  color: #4ade80;
}

#widget-gallery section {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  margin-top: 20px;
  padding: 20px;
  border-radius: 28px;
  background: linear-gradient(135deg, #334155, #1e293b);
}

#widget-gallery .pair {
  display: grid;
  align-content: start;
  gap: 14px;
}
