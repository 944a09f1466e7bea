body {
  margin: 0;
  background: #f4f6f7;
  font-family: system-ui, sans-serif;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 20px;
  background: #083f42;
  color: #ffffff;
}

.page-header a {
  margin-left: auto;
  padding: 12px 0;
  color: inherit;
}

#reference .info {
  margin: 32px 0 0;
}

#reference .info a,
#reference .renderedMarkdown code {
  color: #0b5c5f;
}

#reference .info .title small {
  background: #0b5c5f;
}

#reference .scheme-container {
  padding: 0;
  background: none;
  box-shadow: none;
}

#reference .btn.authorize {
  border-color: #0b5c5f;
  color: #0b5c5f;
}

#reference .btn.authorize svg {
  color: inherit;
  fill: currentColor;
}

#reference .opblock {
  --method-color: #93370d;
  overflow: hidden;
  margin-bottom: 8px;
  border-color: #e2e6ea;
  border-radius: 10px;
  background: #ffffff;
  box-shadow: none;
}

#reference .opblock-get {
  --method-color: #175cd3;
}

#reference .opblock-post {
  --method-color: #067647;
}

#reference .opblock-delete {
  --method-color: #b42318;
}

#reference .opblock-summary {
  border-color: #e2e6ea;
}

#reference .opblock-summary-method {
  border-radius: 6px;
  background: var(--method-color);
}
