# Hooks change only when `lefthook install` runs, not as a side effect of another hook.
no_auto_install: true

pre-commit:
  parallel: true
  jobs:
    - name: eslint
      glob: "*.{js,mjs,ts,tsx}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}

    - name: prettier
      run: npx prettier --check --ignore-unknown {staged_files}

    - name: ruff check
      root: server/
      glob: "*.py"
      run: poetry run ruff check --force-exclude {staged_files}

    - name: ruff format
      root: server/
      glob: "*.py"
      run: poetry run ruff format --check --force-exclude {staged_files}

pre-push:
  jobs:
    - run: npm run check
