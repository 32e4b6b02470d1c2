#!/usr/bin/env bash
# Checks exports, keystores and CI workflows with tools that share no code with their writers.
set -euo pipefail
npx tsx --test test/export/*.check.ts
