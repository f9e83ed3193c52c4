package: api
output: internal/api/api.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
