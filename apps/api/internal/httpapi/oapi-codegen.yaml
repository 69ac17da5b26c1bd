package: httpapi
output: routes.gen.go
generate:
  gin-server: true
